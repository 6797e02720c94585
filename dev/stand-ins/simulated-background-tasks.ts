import type {
  BackgroundTask,
  BackgroundTaskRequest,
  BackgroundTasks,
} from '../../src/device/system';

export class SimulatedBackgroundTasks implements BackgroundTasks {
  isGranted = true;
  readonly activeRequests = new Set<BackgroundTaskRequest>();

  async startTask(
    request: BackgroundTaskRequest,
  ): Promise<BackgroundTask | null> {
    if (!this.isGranted) {
      return null;
    }
    this.activeRequests.add(request);
    return {
      reportProgress: () => {},
      finishTask: () => {
        this.activeRequests.delete(request);
      },
    };
  }

  expireTasks(): void {
    const requests = [...this.activeRequests];
    this.activeRequests.clear();
    requests.forEach(request => request.onExpire());
  }
}

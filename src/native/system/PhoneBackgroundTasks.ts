/** BackgroundTasks over the system module. */
import type { SystemModule } from '@sayleaf/system';
import type {
  BackgroundTask,
  BackgroundTaskRequest,
  BackgroundTasks,
} from '../../device/system';

/** Android drops notification updates beyond five a second for each app. */
const PROGRESS_INTERVAL_MS = 1000;

export function createPhoneBackgroundTasks(
  system: SystemModule,
): BackgroundTasks {
  const activeRequests = new Map<string, BackgroundTaskRequest>();
  let taskCount = 0;

  system.onBackgroundTaskExpire(taskId => {
    const request = activeRequests.get(taskId);
    activeRequests.delete(taskId);
    request?.onExpire();
  });

  function createTask(taskId: string): BackgroundTask {
    let lastReportMs = -Infinity;
    return {
      reportProgress(fraction) {
        const isDue = Date.now() - lastReportMs >= PROGRESS_INTERVAL_MS;
        if (isDue && activeRequests.has(taskId)) {
          lastReportMs = Date.now();
          system.setBackgroundTaskProgress(taskId, fraction);
        }
      },
      finishTask() {
        if (activeRequests.delete(taskId)) {
          system.finishBackgroundTask(taskId);
        }
      },
    };
  }

  return {
    async startTask(request) {
      const taskId = String(taskCount++);
      activeRequests.set(taskId, request);
      if (
        await system.startBackgroundTask(taskId, request.kind, request.title)
      ) {
        return createTask(taskId);
      }
      activeRequests.delete(taskId);
      return null;
    },
  };
}

#include "FfmpegProcess.hpp"

#include <fcntl.h>
#include <spawn.h>
#include <sys/wait.h>
#include <unistd.h>

#include <csignal>
#include <mutex>
#include <system_error>

extern char** environ;

namespace sayleaf {

FfmpegProcess::FfmpegProcess(std::vector<std::string> arguments, int pipedDescriptor) {
  arguments.insert(arguments.begin(), {"ffmpeg", "-nostdin", "-loglevel", "quiet"});
  std::vector<char*> argv;
  for (std::string& argument : arguments) {
    argv.push_back(argument.data());
  }
  argv.push_back(nullptr);

  // macOS has no pipe2, so the lock keeps another ffmpeg from inheriting this pipe.
  static std::mutex spawnMutex;
  const std::lock_guard lock(spawnMutex);
  int ends[2];
  if (pipe(ends) != 0) {
    throw std::system_error(errno, std::generic_category(), "pipe");
  }
  for (const int end : ends) {
    fcntl(end, F_SETFD, FD_CLOEXEC);
  }
  const bool isReading = pipedDescriptor == STDOUT_FILENO;
  const int parentEnd = ends[isReading ? 0 : 1];
  const int childEnd = ends[isReading ? 1 : 0];

  posix_spawn_file_actions_t actions;
  posix_spawn_file_actions_init(&actions);
  posix_spawn_file_actions_adddup2(&actions, childEnd, pipedDescriptor);
  const int error = posix_spawnp(&_processId, argv[0], &actions, nullptr, argv.data(), environ);
  posix_spawn_file_actions_destroy(&actions);
  close(childEnd);
  if (error != 0) {
    close(parentEnd);
    throw std::system_error(error, std::generic_category(), "Cannot start ffmpeg");
  }
  _pipe = fdopen(parentEnd, isReading ? "r" : "w");
}

FfmpegProcess::~FfmpegProcess() {
  if (_pipe) {
    kill(_processId, SIGKILL);
    waitForExit();
  }
}

int FfmpegProcess::waitForExit() {
  std::fclose(_pipe);
  _pipe = nullptr;
  int status = -1;
  while (waitpid(_processId, &status, 0) < 0 && errno == EINTR) {
  }
  return status;
}

} // namespace sayleaf

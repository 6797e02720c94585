#pragma once

#include <sys/types.h>

#include <cstdio>
#include <string>
#include <vector>

namespace sayleaf {

/// An ffmpeg child process, started without a shell, with a pipe to one of its standard streams.
class FfmpegProcess {
public:
  /// `pipedDescriptor` is STDIN_FILENO or STDOUT_FILENO.
  FfmpegProcess(std::vector<std::string> arguments, int pipedDescriptor);
  /// Kills the process if it is still running.
  ~FfmpegProcess();
  FfmpegProcess(const FfmpegProcess&) = delete;
  FfmpegProcess& operator=(const FfmpegProcess&) = delete;

  /// Null after waitForExit.
  FILE* getPipe() const { return _pipe; }
  /// Closes the pipe and returns the wait status, which is 0 on success.
  int waitForExit();

private:
  pid_t _processId = 0;
  FILE* _pipe = nullptr;
};

} // namespace sayleaf

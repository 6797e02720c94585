// The functions that Nitro expects from each platform. Node has no UI thread.
#include <NitroModules/NitroLogger.hpp>
#include <NitroModules/ThreadUtils.hpp>

#include <cstdio>

namespace margelo::nitro {
namespace {

thread_local std::string currentThreadName = "node";

} // namespace

void Logger::nativeLog(LogLevel level, const char* tag, const std::string& message) {
  if (level == LogLevel::Error) {
    std::fprintf(stderr, "Nitro.%s: %s\n", tag, message.c_str());
  }
}

std::string ThreadUtils::getThreadName() {
  return currentThreadName;
}

void ThreadUtils::setThreadName(const std::string& name) {
  currentThreadName = name;
}

bool ThreadUtils::isUIThread() {
  return false;
}

std::shared_ptr<Dispatcher> ThreadUtils::createUIThreadDispatcher() {
  throw std::logic_error("Node has no UI thread");
}

} // namespace margelo::nitro

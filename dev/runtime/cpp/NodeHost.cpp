// The addon's entry point: installs Nitro in Node's main thread and registers ModelRuntime.
#include "bindings/HybridModelRuntime.hpp"

#include <NitroModules/HybridObjectRegistry.hpp>
#include <NitroModules/InstallNitro.hpp>
#include <NodeApiJsiRuntime.h>
#include <node_api.h>

#include <dlfcn.h>

#include <mutex>

namespace {

namespace nitro = margelo::nitro;
namespace nodejsi = Microsoft::NodeApiJsi;

class ProcessSymbolResolver final : public nodejsi::IFuncResolver {
public:
  nodejsi::FuncPtr getFuncPtr(const char* name) override {
    return static_cast<nodejsi::FuncPtr>(dlsym(RTLD_DEFAULT, name));
  }
};

class NodeDispatcher final : public nitro::Dispatcher {
public:
  explicit NodeDispatcher(napi_env env) {
    napi_value name;
    napi_create_string_utf8(env, "ModelRuntime", NAPI_AUTO_LENGTH, &name);
    napi_create_threadsafe_function(env, nullptr, nullptr, name, 0, 1, this, handleShutdown,
                                    nullptr, runTask, &_function);
    // load-runtime.ts keeps the event loop alive while a call is pending.
    napi_unref_threadsafe_function(env, _function);
  }

  void runSync(std::function<void()>&&) override {
    throw std::logic_error("NodeDispatcher does not support runSync");
  }

  void runAsync(std::function<void()>&& task) override {
    const std::lock_guard lock(_mutex);
    if (_function) {
      napi_call_threadsafe_function(_function, new Task(std::move(task)), napi_tsfn_nonblocking);
    }
  }

private:
  using Task = std::function<void()>;

  static void runTask(napi_env env, napi_value, void*, void* data) {
    // `env` is null during shutdown, when the task's JavaScript values are already gone.
    if (env) {
      const std::unique_ptr<Task> task(static_cast<Task*>(data));
      (*task)();
    }
  }

  static void handleShutdown(napi_env, void* data, void*) {
    auto* dispatcher = static_cast<NodeDispatcher*>(data);
    const std::lock_guard lock(dispatcher->_mutex);
    dispatcher->_function = nullptr;
  }

  std::mutex _mutex;
  napi_threadsafe_function _function = nullptr;
};

struct NodeHost {
  ProcessSymbolResolver resolver;
  nodejsi::JSRuntimeApi api{&resolver};
  std::unique_ptr<facebook::jsi::Runtime> runtime;
  std::shared_ptr<NodeDispatcher> dispatcher;
};

} // namespace

// Skips the addon's static destructors, because process.exit() does not stop the worker threads.
extern "C" int __wrap___cxa_atexit(void (*)(void*), void*, void*) {
  return 0;
}

NAPI_MODULE_INIT() {
  // Never deleted: JSI values must not be released after Node has destroyed `env`.
  auto* host = new NodeHost;
  nodejsi::JSRuntimeApi::setCurrent(&host->api);
  host->runtime = nodejsi::makeNodeApiJsiRuntime(env, &host->api, nullptr);
  host->dispatcher = std::make_shared<NodeDispatcher>(env);
  nitro::HybridObjectRegistry::registerHybridObjectConstructor(
      "ModelRuntime", [] { return std::make_shared<nitro::modelruntime::HybridModelRuntime>(); });
  nitro::install(*host->runtime, host->dispatcher);
  return exports;
}

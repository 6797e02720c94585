# The portable core with Android's CPU variants, for scripts/check-arm.ts.
cmake_minimum_required(VERSION 3.22)
project(SayleafArmCheck C CXX)

include(../ccache.cmake)
set(SAYLEAF_CPU_VARIANTS ON)
add_subdirectory(../../../modules/model-runtime core)
# llama only builds graphs. All kernels are in ggml, so this saves build time alone.
target_compile_options(llama PRIVATE -O0)

add_executable(run-models RunModels.cpp ../cpp/FfmpegCodec.cpp ../cpp/FfmpegProcess.cpp)
target_link_libraries(run-models PRIVATE sayleaf-core)

# Builds the engine's Android CMake file on Linux, with stand-ins for the targets that React Native's build supplies.
# Takes REACT_COMMON, CODEGEN and FETCHED as folders.
cmake_minimum_required(VERSION 3.13)
project(turbo_module_host C CXX)

find_package(PkgConfig REQUIRED)
find_package(Threads REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

function(target_compile_reactnative_options target scope)
  target_compile_options(${target} ${scope} -std=c++20 -Wall -Werror -fexceptions -frtti)
endfunction()

add_library(jsi STATIC ${REACT_COMMON}/jsi/jsi/jsi.cpp ${FETCHED}/jsc/JSCRuntime.cpp)
target_include_directories(jsi SYSTEM PUBLIC ${REACT_COMMON}/jsi ${FETCHED}/jsc ${FETCHED}/folly/include)
target_compile_definitions(jsi PUBLIC GLOG_USE_GLOG_EXPORT)
target_compile_options(jsi PRIVATE -std=c++20 -w)
target_link_libraries(jsi PkgConfig::JSC)

add_library(reactnative STATIC
  ${REACT_COMMON}/react/bridging/LongLivedObject.cpp ${REACT_COMMON}/react/nativemodule/core/ReactCommon/TurboModule.cpp)
foreach(folder . callinvoker react/nativemodule/core react/bridging react/timing react/debug react/utils)
  target_include_directories(reactnative SYSTEM PUBLIC ${REACT_COMMON}/${folder})
endforeach()
# NDEBUG spares linking glog.
target_compile_options(reactnative PRIVATE -std=c++20 -w -DNDEBUG)
target_link_libraries(reactnative jsi)

add_library(react_codegen_HamdigiEngineSpec INTERFACE)
target_include_directories(react_codegen_HamdigiEngineSpec SYSTEM INTERFACE ${CODEGEN})

add_subdirectory(../../../engine/android engine)

add_executable(host host.cpp)
target_compile_reactnative_options(host PRIVATE)
target_link_libraries(host hamdigi_engine Threads::Threads)

# React Native's autolinking adds this folder to the app's native build.
cmake_minimum_required(VERSION 3.13)

get_filename_component(ENGINE ${CMAKE_CURRENT_SOURCE_DIR}/.. REALPATH)
execute_process(COMMAND node ${ENGINE}/node/printPffftFolder.js
  OUTPUT_VARIABLE PFFFT OUTPUT_STRIP_TRAILING_WHITESPACE RESULT_VARIABLE PFFFT_FAILED)
if(PFFFT_FAILED)
  message(FATAL_ERROR "The FFT library was not found. Run npm ci in the repository's root, with node on the PATH.")
endif()

file(GLOB_RECURSE ENGINE_SOURCES CONFIGURE_DEPENDS ${ENGINE}/src/*.cpp ${ENGINE}/src/*.c)
add_library(hamdigi_engine_core STATIC ${ENGINE_SOURCES})
set_target_properties(hamdigi_engine_core PROPERTIES CXX_STANDARD 17 POSITION_INDEPENDENT_CODE ON)
target_include_directories(hamdigi_engine_core SYSTEM PRIVATE ${PFFFT})
# Optimised in debug builds too: otherwise a slot takes longer to decode than it lasts.
target_compile_options(hamdigi_engine_core PRIVATE -O3 -fno-math-errno -fno-trapping-math -fexceptions)

add_library(hamdigi_engine STATIC ${ENGINE}/phone/HamdigiEngine.cpp)
target_include_directories(hamdigi_engine PUBLIC ${ENGINE}/phone)
target_compile_reactnative_options(hamdigi_engine PRIVATE)
# Without PUBLIC or PRIVATE, because React Native adds a call of the plain form.
target_link_libraries(hamdigi_engine hamdigi_engine_core jsi reactnative react_codegen_HamdigiEngineSpec)

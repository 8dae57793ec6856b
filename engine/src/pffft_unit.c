/* The FFT library comes from npm. CocoaPods compiles only files inside the pod, so every build goes through this one. */
#include <pffft.c>

// Android needs neither Gradle nor Kotlin for a module that is C++ alone. CocoaPods finds the podspec by itself.
export default {
  dependency: {
    platforms: {
      android: {
        sourceDir: 'android',
        cxxModuleCMakeListsPath: 'CMakeLists.txt',
        cxxModuleCMakeListsModuleName: 'hamdigi_engine',
        cxxModuleHeaderName: 'HamdigiEngine',
      },
    },
  },
};

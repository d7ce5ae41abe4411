// Compiles the style sheet for Jest as Metro does for a phone.
const { execFileSync } = require('node:child_process');
const { randomUUID } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

module.exports = {
  // The result depends on the classes of every screen, so it is never reused.
  getCacheKey: () => randomUUID(),

  process(_source, path, { config }) {
    const css = execFileSync('npx', ['--no', '--', 'tailwindcss', '--input', path], {
      env: { ...process.env, NATIVEWIND_OS: config.haste.defaultPlatform },
      stdio: 'pipe',
    });
    const styles = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
    return {
      code: `require('react-native-css-interop/dist/runtime/components');
        require('nativewind').StyleSheet.registerCompiled(${styles});`,
    };
  },
};

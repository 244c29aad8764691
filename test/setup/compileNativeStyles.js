const { execFileSync } = require('node:child_process');

/** Writes the stylesheet that NativeWind compiles for a phone, which `renderApp` loads. */
module.exports = function compileNativeStyles() {
  execFileSync(
    process.execPath,
    [
      require.resolve('tailwindcss/lib/cli.js'),
      '--input=global.css',
      '--no-autoprefixer',
      '--output=output/test/native.css',
    ],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
};

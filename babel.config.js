module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [['module-resolver', {cwd: __dirname, alias: {'@': './src'}}]],
};

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Jest has no `import()`, so lazy screens are required instead.
  plugins: api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : [],
});

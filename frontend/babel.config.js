module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: [
    "./bundling/inlineGlyphs.js",
    // Jest has no `import()`, so lazy screens are required instead.
    ...(api.env("test") ? ["@babel/plugin-transform-dynamic-import"] : []),
  ],
});

// Read by Jest's iOS and Android presets. Metro applies the same preset by default.
module.exports = { presets: ['babel-preset-expo'] };

// A view that keeps its props, so that a test can play the part of the native player.
module.exports = { __esModule: true, default: 'Video', ViewType: { TEXTURE: 0 } };

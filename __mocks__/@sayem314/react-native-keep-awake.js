const display = { keptAwake: false };

module.exports = {
  display,
  activateKeepAwake: () => (display.keptAwake = true),
  deactivateKeepAwake: () => (display.keptAwake = false),
};

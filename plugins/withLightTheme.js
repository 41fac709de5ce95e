// The app has a light theme only. Without this, Android draws its own dialogs and pickers dark under the app's dark text.
const { withAndroidStyles } = require('expo/config-plugins');

module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const { $: style } of mod.modResults.resources.style) {
      if (style.name === 'AppTheme') style.parent = style.parent.replace('DayNight', 'Light');
    }
    return mod;
  });

// The app has a light theme only. Without this, Android draws its own dialogs and pickers dark under the app's dark text,
// and some phones recolour the whole app.
const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    for (const { $: style } of mod.modResults.resources.style) {
      if (style.name === 'AppTheme') style.parent = style.parent.replace('DayNight', 'Light');
    }
    mod.modResults = assignStylesValue(mod.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: 'android:forceDarkAllowed',
      value: 'false',
      targetApi: '29',
    });
    return mod;
  });

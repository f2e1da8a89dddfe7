const paper = require('react-native-paper/lib/mappings.json');

// Paper's list of where each export lives lacks the themes, and one unlisted import brings in the whole library.
const themes = ['MD3DarkTheme', 'MD3LightTheme'].map((name) => [name, { path: 'lib/module/styles/themes', name }]);

module.exports = { ...paper, mappings: { ...paper.mappings, ...Object.fromEntries(themes) } };

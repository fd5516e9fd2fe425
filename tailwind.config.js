// Classes carry layout and spacing. Colours and type come from src/theme, which follows the scheme.
module.exports = {
  content: ["./src/{app,components}/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
};

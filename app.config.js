module.exports = {
  name: "Turn By Turn",
  slug: "turnbyturn",
  scheme: "turnbyturn",
  userInterfaceStyle: "automatic",
  web: { output: "single" },
  plugins: ["expo-router"],
};

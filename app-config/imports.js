module.exports = { plugins: [], androidPermissions: [], intentFilters: [], infoPlist: {} };

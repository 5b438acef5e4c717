module.exports = {__esModule: true, ...require('@gorhom/bottom-sheet/mock')};

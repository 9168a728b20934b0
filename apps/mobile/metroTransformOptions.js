/** inlineRequires runs each module at its first use, so start-up skips the other screens' code. */
exports.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = {
  dependencies: {
    // On iOS it sends metrics and does not build for simulators. The system's Vision reads text there.
    '@react-native-ml-kit/text-recognition': { platforms: { ios: null } },
  },
};

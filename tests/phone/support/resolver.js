const resolveForPhone = require('@react-native/jest-preset/jest/resolver');

// Jest cannot load Firebase's browser builds. Auth keeps its phone build, which has the persistence that we use.
const needsNodeBuild = (name) => /^@?firebase\//.test(name) && name !== '@firebase/auth';

module.exports = (name, options) =>
  resolveForPhone(name, needsNodeBuild(name) ? { ...options, conditions: ['node', 'require', 'default'] } : options);

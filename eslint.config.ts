import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** For each directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  './domain': ['./src', './server', './tools', './dev', './test', './content'],
  './src': ['./server', './tools', './dev', './test', './content'],
  './index.tsx': ['./server', './tools', './dev', './test'],
  './server': ['./src', './tools', './dev', './test'],
  './tools': ['./dev', './test'],
  './dev': ['./test'],
};

export default defineConfig([
  globalIgnores(['build', '.cache', '**/.expo', '**/dist', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2.3 MB to the bundle.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  { files: ['**/*.js', '*.mts'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

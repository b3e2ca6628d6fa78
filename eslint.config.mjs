import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig(
  globalIgnores([
    '**/.cache/',
    '**/.expo/',
    'apps/mobile/{android,ios}/',
    'apps/mobile/src/api/{constraints,schema}.ts',
    'apps/server/',
    'output/',
  ]),
  js.configs.recommended,
  { rules: { eqeqeq: ['error', 'smart'] } },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // React Native ignores the value that an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // Metro resolves fonts and images through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(png|jpg|webp|ttf|wasm)$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{apps/mobile,packages}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      // Metro does not tree-shake, so importing either index bundles the whole library.
      '@typescript-eslint/no-restricted-imports': [
        'error',
        ...Object.entries({
          'date-fns': 'date-fns/<function>',
          'lucide-react-native': 'lucide-react-native/icons/<name>',
        }).map(([name, subpath]) => ({
          name,
          message: `Import from ${subpath} instead.`,
          allowTypeImports: true,
        })),
      ],
    },
  },
  {
    // Tests need no type annotations, and assert on the methods of mocks.
    files: ['**/test/**/*.{ts,tsx}', 'e2e/**/*.spec.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  prettier
);

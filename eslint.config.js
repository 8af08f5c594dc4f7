const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'lib'];
const COLOR_PATTERN = String.raw`/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|\b(rgb|hsl)a?\(/i`;

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `./src/${layer}`,
    from: `./src/${higherLayer}`,
    except: higherLayer === 'services' ? ['./api/generated'] : [],
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
);

const developmentZone = {
  target: ['./src', './index.ts'],
  from: ['./dev', './tests', './e2e', './benchmarks'],
  message: 'The release must build with the development directories deleted.',
};

module.exports = defineConfig([
  globalIgnores([
    'server',
    'src/services/api/generated',
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'playwright-report',
  ]),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, developmentZone] }],
    },
  },
  {
    files: ['src/lib/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@/services/*', '@/theme'],
              allowTypeImports: true,
              message: 'Pure rules import only types from the API and the theme.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', '**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}], TemplateElement[value.raw=${COLOR_PATTERN}]`,
          message: 'Take colours from src/theme.',
        },
      ],
    },
  },
  {
    // Playwright's fixtures destructure their first parameter, and their `use` is not React's.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': 'off',
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
]);

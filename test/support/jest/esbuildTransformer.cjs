const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const LOADERS = {'.js': 'jsx', '.ts': 'ts', '.tsx': 'tsx'};
const TRANSFORMER_KEY = esbuild.version + readFileSync(__filename, 'utf8');

module.exports = {
  getCacheKey: (source, fileName) =>
    createHash('sha1')
      .update(TRANSFORMER_KEY + fileName + source)
      .digest('hex'),
  process: (source, fileName) =>
    esbuild.transformSync(source, {
      loader: LOADERS[path.extname(fileName)],
      format: 'cjs',
      jsx: 'automatic',
      sourcefile: fileName,
      sourcemap: !fileName.includes('node_modules'),
      tsconfigRaw: {compilerOptions: {useDefineForClassFields: false}},
    }),
};

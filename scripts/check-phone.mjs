import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './setup.mjs';

// Exports the iOS and Android bundles and generates both native projects, so that the phone build cannot rot.
const cwd = join(ROOT, 'mobile');
const manifest = readFileSync(join(cwd, 'package.json'));
const expo = (...args) => run('npx', ['expo', ...args], { cwd, env: { CI: '1' } });
process.on('exit', () => {
  writeFileSync(join(cwd, 'package.json'), manifest);
  rmSync(join(cwd, 'dist'), { recursive: true, force: true });
});

// Hermes has no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo('export', '--platform', 'ios', '--platform', 'android', ...bytecode);
expo('prebuild', '--no-install', '--template', join(ROOT, 'node_modules/expo/template.tgz'));

import { spawnSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isMissingSymbolError, parseErrors, type AlError } from './al-diagnostics';

const EXTENSION_DIRECTORY = path.join(__dirname, '../../extension');
const SYMBOL_DIRECTORY = path.join(EXTENSION_DIRECTORY, '.alpackages');
const PACKAGE_PATH = path.join(EXTENSION_DIRECTORY, 'Dockbeam.app');

/** Runs in the extension's directory, where dotnet finds the tool manifest. */
function runDotnet(...args: string[]) {
  const { error, status, stdout, stderr } = spawnSync('dotnet', args, {
    cwd: EXTENSION_DIRECTORY,
    env: { ...process.env, DOTNET_NOLOGO: '1', DOTNET_CLI_TELEMETRY_OPTOUT: '1' },
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error) throw new Error(`Cannot run dotnet (${error.message}). Install the .NET 10 SDK and put it on PATH.`);
  return { succeeded: status === 0, output: stdout + stderr };
}

function restoreCompiler() {
  const { succeeded, output } = runDotnet('tool', 'restore');
  if (!succeeded) throw new Error(`${output}\nCannot restore the AL compiler from extension/dotnet-tools.json.`);
}

function compileWithSymbols() {
  const { succeeded, output } = runDotnet(
    'al',
    'compile',
    `/project:${EXTENSION_DIRECTORY}`,
    `/packagecachepath:${SYMBOL_DIRECTORY}`,
    `/out:${PACKAGE_PATH}`,
  );
  if (!succeeded) throw new Error(`${output}\nThe extension does not compile against extension/.alpackages.`);
  console.log(`${output}\nCompiled against the symbols in extension/.alpackages: ${PACKAGE_PATH}`);
}

/** The compiler stops before reading any source if the manifest names a package that is missing. */
function copyProjectWithoutDependencies(projectDirectory: string) {
  const manifest: object = JSON.parse(readFileSync(path.join(EXTENSION_DIRECTORY, 'app.json'), 'utf8'));
  const standaloneManifest = { ...manifest, application: undefined, platform: undefined };
  writeFileSync(path.join(projectDirectory, 'app.json'), JSON.stringify(standaloneManifest));
  cpSync(path.join(EXTENSION_DIRECTORY, 'src'), path.join(projectDirectory, 'src'), { recursive: true });
}

function isOwnError(error: AlError): boolean {
  return !error.position || !isMissingSymbolError(error, readFileSync(error.position.filePath, 'utf8'));
}

function compileWithoutSymbols(projectDirectory: string) {
  copyProjectWithoutDependencies(projectDirectory);
  const { output } = runDotnet(
    'al',
    'compile',
    `/project:${projectDirectory}`,
    `/packagecachepath:${projectDirectory}`,
    // Otherwise the missing declarations end the compilation before procedure bodies are checked.
    '/continuebuildonerror+',
  );

  const errors = parseErrors(output);
  if (errors.length === 0) throw new Error(`${output}\nThe compiler reported no missing symbols, so it did not run.`);
  const ownErrors = errors.filter(isOwnError);
  if (ownErrors.length > 0) {
    const errorLines = ownErrors.map(({ text }) => text.replace(projectDirectory, 'extension'));
    throw new Error(`${errorLines.join('\n')}\nErrors in the extension: ${ownErrors.length}.`);
  }
  console.log(
    "Partial check passed: the syntax and the extension's own names are correct.\n" +
      `extension/.alpackages has no symbols, so ${errors.length} errors about Microsoft's objects were ignored ` +
      'and no package was built.',
  );
}

function checkExtension() {
  restoreCompiler();
  const hasSymbols =
    existsSync(SYMBOL_DIRECTORY) && readdirSync(SYMBOL_DIRECTORY).some((name) => name.endsWith('.app'));
  if (hasSymbols) return compileWithSymbols();

  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dockbeam-extension-'));
  try {
    compileWithoutSymbols(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

try {
  checkExtension();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

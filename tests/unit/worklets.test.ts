/** Jest runs worklets as plain functions, so this reads them, as compiled, for what would crash the UI thread. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseSync, transformFileSync, traverse } from '@babel/core';

const WORKLET_LIBRARY = /^react-native-(reanimated|worklets)$/;
const GESTURE_CALLBACK = /^on(Begin|Start|Update|Change|End|Finalize|Touches\w+)$/;
const WORKLET_HOOK = /^use(AnimatedStyle|AnimatedReaction|AnimatedProps|DerivedValue|Event)$/;

const files = ['app', 'components', 'src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`))
  .filter((file) => /(?<!\.web)\.tsx?$/.test(file))
  .filter((file) => /'worklet'|Gesture\.|useAnimated|useEvent\b/.test(readFileSync(file, 'utf8')));

/** The React Compiler and then the worklets plugin, as Metro runs them, with modules left as they are. */
function compile(file: string) {
  const caller = {
    name: 'metro',
    platform: 'ios',
    supportsReactCompiler: true,
    supportsStaticESM: true,
    isDev: false,
  };
  const { code } = transformFileSync(file, { caller, comments: false });
  let program;
  traverse(parseSync(code, { configFile: false, babelrc: false }), {
    Program: (found) => void (program = found),
  });
  return program;
}

const programs = new Map<string, ReturnType<typeof compile>>();
const programOf = (file: string) => programs.get(file) ?? programs.set(file, compile(file)).get(file);

function importedFile(from: string, source: string) {
  const base = source.startsWith('@/') ? source.slice(2) : path.join(path.dirname(from), source);
  return files.find((file) => file.replace(/\.tsx?$/, '') === base);
}

const isFactoryCall = (node) => node.isCallExpression() && /Factory$/.test(node.node.callee.id?.name ?? '');

/** Follows a name through imports and the compiler's cache. What a caller passes in cannot be followed. */
function isWorklet(file: string, node): boolean {
  if (isFactoryCall(node) || node.isMemberExpression()) return true;
  if (!node.isIdentifier()) return false;
  const binding = node.scope.getBinding(node.node.name);
  if (!binding) return false;
  if (binding.kind === 'module') {
    const source = binding.path.parent.source.value;
    if (WORKLET_LIBRARY.test(source)) return true;
    const other = importedFile(file, source);
    return Boolean(other) && isWorklet(other, nameIn(programOf(other), binding.path.node.imported.name));
  }
  if (binding.kind === 'param' || binding.path.node.id?.type === 'ObjectPattern') return true;
  if (!binding.path.isVariableDeclarator()) return false;
  const values = [binding.path.get('init'), ...binding.constantViolations.map((write) => write.get('right'))];
  return values.filter((value) => value.node).every((value) => isWorklet(file, value));
}

const nameIn = (program, name: string) => program.scope.getBinding(name).path.get('id');

function faultsOfWorklet(file: string, factoryCall): string[] {
  const factory = factoryCall.get('callee');
  const captured = factoryCall.get('arguments.0.properties').map((property) => property.get('value'));
  const faults = [];
  for (const value of captured.filter((each) => each.isIdentifier())) {
    const { name } = value.node;
    const binding = value.scope.getBinding(name);
    const sameFunction = binding?.scope.getFunctionParent() === value.scope.getFunctionParent();
    if (sameFunction && binding.path.isVariableDeclarator() && binding.path.node.start > value.node.start)
      faults.push(`captures ${name} before it is defined`);
    if (/^(controller|input|reading)$/.test(name) || binding?.path.node.init?.type === 'NewExpression')
      faults.push(`captures the class instance ${name}`);
    for (const use of factory.scope.getBinding(name)?.referencePaths ?? []) {
      if (use.key === 'callee' && !isWorklet(file, value)) faults.push(`calls ${name}, which is no worklet`);
      if (use.findParent((parent) => parent.listKey === 'params'))
        faults.push(`has ${name} as a default value`);
    }
  }
  return faults;
}

function runsOnJs(call): boolean {
  const chain = call.find((link) => !link.parentPath.isMemberExpression() && link.key !== 'callee');
  return /\.runOnJS\(true\)/.test(chain.toString());
}

/** The plugin makes worklets of these too, but they never leave the app's thread. */
function onlyGivenToJsGestures(node): boolean {
  if (node.listKey === 'arguments') return runsOnJs(node.parentPath);
  const name = node.parent.id?.name ?? node.parent.left?.name;
  const uses = node.scope.getBinding(name)?.referencePaths.filter((use) => use.listKey === 'arguments') ?? [];
  return uses.length > 0 && uses.every(onlyGivenToJsGestures);
}

function inspect(file: string) {
  const found = { worklets: 0, faults: [] };
  programOf(file).traverse({
    CallExpression(call) {
      const { callee } = call.node;
      if (isFactoryCall(call) && !onlyGivenToJsGestures(call)) {
        found.worklets++;
        found.faults.push(...faultsOfWorklet(file, call));
      }
      const takesWorklet = callee.property
        ? GESTURE_CALLBACK.test(callee.property.name) && /^Gesture\./.test(call.toString()) && !runsOnJs(call)
        : WORKLET_HOOK.test(callee.name ?? '');
      if (takesWorklet && !isWorklet(file, call.get('arguments.0')))
        found.faults.push(`gives ${callee.property?.name ?? callee.name} a function that is no worklet`);
    },
  });
  return found;
}

test('every worklet calls only worklets, and captures only what can cross to the UI thread', () => {
  const results = files.map((file) => ({ file, ...inspect(file) }));
  expect(results.flatMap(({ file, faults }) => faults.map((fault) => `${file} ${fault}`))).toEqual([]);
  expect(results.find(({ file }) => file.endsWith('useDrags.ts')).worklets).toBeGreaterThan(10);
});

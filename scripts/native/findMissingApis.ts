import {type NodePath, parseSync, traverse, types} from '@babel/core';
import {
  AVAILABLE_GLOBALS,
  AVAILABLE_STATIC_MEMBERS,
  FUNCTION_MEMBERS,
  ITERATOR_FACTORIES,
  ITERATOR_HELPERS,
  MISSING_INTL_OPTIONS,
  MISSING_METHODS,
} from './runtimeApis';

const GLOBAL_OBJECT_NAMES = ['globalThis', 'window', 'self'];
const INTL_FUNCTION_PATTERN =
  /^(NumberFormat|DateTimeFormat|toLocale\w*String)$/;

type Member = types.MemberExpression | types.OptionalMemberExpression;
type Call =
  types.CallExpression | types.OptionalCallExpression | types.NewExpression;

function isMember(node: types.Node): node is Member {
  return (
    types.isMemberExpression(node) || types.isOptionalMemberExpression(node)
  );
}

/** Returns the empty string unless `node` is a member access with a fixed name. */
function getPropertyName(node: types.Node): string {
  return isMember(node) && !node.computed && types.isIdentifier(node.property)
    ? node.property.name
    : '';
}

/** Returns NAME for an unbound `NAME` or for `globalThis.NAME`, and otherwise the empty string. */
function getGlobalName(
  node: types.Node,
  {scope}: Pick<NodePath, 'scope'>,
): string {
  if (types.isIdentifier(node)) {
    return scope.getBinding(node.name) ? '' : node.name;
  }
  return isMember(node) &&
    GLOBAL_OBJECT_NAMES.includes(getGlobalName(node.object, {scope}))
    ? getPropertyName(node)
    : '';
}

/** Tells whether the code only tests that the value exists, as in `typeof value`, `value ?? other` or `value?.name`. */
function isFeatureTest({parent, parentPath, key}: NodePath): boolean {
  return (
    key === 'test' ||
    (types.isUnaryExpression(parent) &&
      ['typeof', '!'].includes(parent.operator)) ||
    (types.isLogicalExpression(parent) &&
      (key === 'left' || isFeatureTest(parentPath!))) ||
    (types.isBinaryExpression(parent) && types.isNullLiteral(parent.right)) ||
    (types.isOptionalMemberExpression(parent) && parent.optional)
  );
}

function isIteratorCall(node: types.Node): boolean {
  if (!types.isCallExpression(node)) {
    return false;
  }
  const name = getPropertyName(node.callee);
  return (
    name === 'matchAll' ||
    (ITERATOR_FACTORIES.has(name) && node.arguments.length === 0)
  );
}

function listMissingCallApis({
  callee,
  arguments: callArguments,
}: Call): string[] {
  const name = getPropertyName(callee);
  if (MISSING_METHODS.has(name)) {
    return [`.${name}`];
  }
  if (
    ITERATOR_HELPERS.has(name) &&
    isMember(callee) &&
    isIteratorCall(callee.object)
  ) {
    return [`Iterator.prototype.${name}`];
  }
  const options = callArguments[1];
  if (!INTL_FUNCTION_PATTERN.test(name) || !types.isObjectExpression(options)) {
    return [];
  }
  return options.properties.flatMap(property =>
    types.isObjectProperty(property) &&
    types.isIdentifier(property.key) &&
    MISSING_INTL_OPTIONS.has(property.key.name)
      ? `${name} option ${property.key.name}`
      : [],
  );
}

/** Returns the sorted names of the APIs that `code` uses without a feature test, and that a phone lacks. */
export function findMissingApis(code: string): string[] {
  const usedNames = new Set<string>();
  const testedNames = new Set<string>();

  function visitMember(path: NodePath<Member>): void {
    const {node} = path;
    const propertyName = getPropertyName(node);
    const globalName = getGlobalName(node, path);
    const objectName = getGlobalName(node.object, path);
    // An assignment defines the value.
    const isTest =
      isFeatureTest(path) ||
      (path.key === 'left' && types.isAssignmentExpression(path.parent));
    const names = isTest ? testedNames : usedNames;
    if (globalName && !AVAILABLE_GLOBALS.has(globalName)) {
      names.add(globalName);
    } else if (
      propertyName &&
      !FUNCTION_MEMBERS.has(propertyName) &&
      AVAILABLE_STATIC_MEMBERS.get(objectName)?.has(propertyName) === false
    ) {
      names.add(`${objectName}.${propertyName}`);
    } else if (isTest && MISSING_METHODS.has(propertyName)) {
      names.add(`.${propertyName}`);
    }
  }

  function visitCall({node}: NodePath<Call>): void {
    listMissingCallApis(node).forEach(name => usedNames.add(name));
  }

  traverse(
    parseSync(code, {configFile: false, babelrc: false, sourceType: 'script'})!,
    {
      Identifier(path) {
        const {node, parent} = path;
        if (
          !AVAILABLE_GLOBALS.has(node.name) &&
          types.isReferenced(node, parent, path.parentPath.parent) &&
          getGlobalName(node, path)
        ) {
          // Any other read of an undefined global throws.
          const isTest = types.isUnaryExpression(parent, {operator: 'typeof'});
          (isTest ? testedNames : usedNames).add(node.name);
        }
      },
      MemberExpression: visitMember,
      OptionalMemberExpression: visitMember,
      CallExpression: visitCall,
      OptionalCallExpression: visitCall,
      NewExpression: visitCall,
    },
  );
  return [...usedNames].filter(name => !testedNames.has(name)).sort();
}

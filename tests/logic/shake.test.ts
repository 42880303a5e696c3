import { transformSync } from "esbuild";
import { describe, expect, test } from "vitest";

import { shake } from "@/scripts/shake/shake";

const ES = `Object.defineProperty(exports, '__esModule', { value: true });`;
const INTEROP = `function _interopDefault(e) { return e && e.__esModule ? e : { default: e }; }`;
const getter = (name, value = name) =>
  `Object.defineProperty(exports, "${name}", { enumerable: true, get: function () { return ${value}; } });`;
const star = (id) => `Object.keys(#${id}).forEach(function (k) {
  if (k !== 'default' && !Object.prototype.hasOwnProperty.call(exports, k))
    Object.defineProperty(exports, k, { enumerable: true, get: function () { return #${id}[k]; } });
});`;

/** What the modules pass to `log`, from module 0. */
function run(codes: Map<number, string>) {
  const logged = [];
  const loaded = new Map();
  const ids = [0, 1, 2, 3];
  function load(id) {
    if (!loaded.has(id)) {
      const module = { exports: {} };
      loaded.set(id, module);
      const define = (factory) => factory(load, module, module.exports, ids);
      new Function("__d", "log", codes.get(id) ?? "throw new Error('dropped')")(define, (value) => logged.push(value));
    }
    return loaded.get(id).exports;
  }
  load(0);
  return logged;
}

/** `#1` requires module 1. Whatever is named `unused` must go, and the program must do as it did. */
function check(bodies: string[]) {
  const modules = bodies.map((body, id) => ({
    id,
    dependencies: [0, 1, 2, 3],
    code: `__d(function (require, module, exports, _dependencyMap) {
      ${body.replace(/#(\d)/g, "require(_dependencyMap[$1])")}
    })`,
  }));
  const shaken = shake(modules, [0]);
  const before = run(new Map(modules.map(({ id, code }) => [id, code])));
  expect(before).not.toContain(undefined);
  expect(before.length).toBeGreaterThan(0);
  expect(run(shaken)).toEqual(before);
  expect(run(new Map([...shaken].map(([id, code]) => [id, transformSync(code, { minify: true }).code])))).toEqual(
    before,
  );
  expect([...shaken.values()].join()).not.toContain("'unused'");
  for (const [id, code] of shaken) expect(code.split("\n")).toHaveLength(modules[id].code.split("\n").length);
}

describe("drops", () => {
  test.each(
    Object.entries({
      "an export that nothing reads, and what only it needs": [
        `log(#1.a)`,
        `${ES} ${getter("a")} exports.b = b; var a = 1; var c = { d: 'unused' }; function b() {\n return [c, #2.e]; }`,
        `${ES} exports.e = 'unused';`,
      ],
      "the rest of an index": [
        `log(#1.a)`,
        `${ES} ${INTEROP} ${getter("b", "_b.default")} var _b = _interopDefault(#3); ${star(2)}`,
        `${ES} ${getter("a")} ${getter("c")} var a = 1; var c = 'unused';`,
        `${ES} exports.default = String('unused');`,
      ],
      "a class with its static fields, and a worklet": [
        `log(#1.a)`,
        `${ES} exports.a = 1; var B = /*#__PURE__*/function () { function B() {} return B; }(); B.kind = 'unused';
         var c = function cFactory(data) { var c = () => {}; c.__workletHash = 1; return c; }({ code: 'unused' });`,
      ],
      "React Native's unread getters": [
        `var native = #1; log(native.a)`,
        `module.exports = { get a() { return 1; }, get b() { return 'unused'; } };`,
      ],
    }),
  )("%s", (_name, bodies) => check(bodies));
});

describe("keeps", () => {
  test.each(
    Object.entries({
      "what a module does as it loads": [`#1;`, `${ES} var a = 1; var b = log(a); if (a) log(2);`],
      "every export of a module that is handed on": [`log(Object.keys(#1))`, `${ES} ${getter("a")} var a = 1;`],
      "every export, for a computed name": [`var key = "a"; log(#1[key])`, `${ES} ${getter("a")} var a = 1;`],
      "every export, for a variable that is set twice": [
        `var from = #1; from = #2; log(from.a)`,
        `${ES} exports.a = 1;`,
        `${ES} exports.a = 2;`,
      ],
      "an export that its own module reads": [`log(#1.a())`, `${ES} exports.b = 1; exports.a = () => exports.b;`],
      "the effects of a function that follows a dropped one's annotation": [
        `#1.b()`,
        `${ES} exports.b = b; /*@__NO_SIDE_EFFECTS__*/ function a() {} function say() { log(1); } function b() { say(); say(); }`,
      ],
      "a function that a cycle calls before its module has finished": [
        `#1`,
        `${ES} ${getter("default", "a")} #2; function a() { return 1; }`,
        `log(#1.default())`,
      ],
      "a live binding": [
        `#1.bump(); log(#1.count)`,
        `${ES} ${getter("count")} exports.bump = bump; var count = 0; function bump() { count++; }`,
      ],
      "a change to another module's object": [
        `#1; log(#2.shared.flag)`,
        `${ES} var shared = #2.shared; shared.flag = true;`,
        `${ES} exports.shared = {};`,
      ],
      "a CommonJS module whole, and as its own default": [
        `${INTEROP} var _lib = #1; var lib = _interopDefault(_lib); log(lib.default.a())`,
        `exports.b = 1; exports.a = function () { return this.b; };`,
      ],
      "the names that `export *` lists during a cycle": [
        `log(#2.a); log(#1.a)`,
        `${ES} ${star(2)}`,
        `${ES} ${getter("a")} #1; var a = 1;`,
      ],
      "exports that are reached through defineProperty's result": [
        `log(#1.a())`,
        `${ES} var self = Object.defineProperty(exports, "b", { value: 1 }); exports.c = 2; exports.a = () => self.c;`,
      ],
    }),
  )("%s", (_name, bodies) => check(bodies));
});

const path = require('node:path');

/** A Babel plugin that rewrites `import()` and `require.context()`, which Metro implements and Jest does not. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      const callee = call.get('callee');
      const [request] = call.get('arguments');
      if (callee.isImport()) {
        call.replaceWith(template.expression.ast`Promise.resolve(require(${request.node}))`);
      } else if (callee.matchesPattern('require.context')) {
        request.replaceWith(types.stringLiteral(path.resolve(path.dirname(filename), request.node.value)));
        callee.replaceWith(template.expression.ast`require('expo-router/internal/testing').requireContext`);
      }
    },
  },
});

// Takes the place of Metro's minifier, which would run before the shaking.
module.exports = ({ code, map }) => ({ code, map });

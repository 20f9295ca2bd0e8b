/** By kind, the paths of the modules that launch must not evaluate before Home is shown. */
export const DEFERRED_MODULE_PATTERNS = {
  Markdown: /\/(markdown-it|react-native-markdown-display)\/|\/src\/games\/\w+\/lessons\//,
  sheet: /\/@gorhom\/|\/src\/components\/.*Sheet\.tsx$/,
  figure: /\/src\/components\/figures\//,
  chart: /\/src\/components\/history\//,
};

// These plugins come without types.
declare module "markdown-it-deflist" {
  export default function plugin(parser: import("markdown-it").MarkdownIt): void;
}
declare module "markdown-it-mark" {
  export default function plugin(parser: import("markdown-it").MarkdownIt): void;
}

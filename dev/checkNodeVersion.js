// Plain JavaScript, because a Node that is too old cannot load TypeScript.
const MIN_MAJOR_VERSION = 24;

if (Number.parseInt(process.versions.node, 10) < MIN_MAJOR_VERSION) {
  console.error(
    `Node ${MIN_MAJOR_VERSION} or later is required, found ${process.version}. Install it and run npm ci again.`,
  );
  process.exit(1);
}

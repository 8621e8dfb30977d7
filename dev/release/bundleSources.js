const ENTRY_SOURCE = '/index.js';
const DEVELOPMENT_DIRECTORIES = ['/dev/', '/e2e/'];

/** `sources` is a source map's list of modules, as paths from the project root. */
export function assertProductionSources(platform, sources) {
  // Without this check, a change in Metro's path format would make the next one always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list the entry ${ENTRY_SOURCE}.`);
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(directory)),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development modules: ${developmentSources.join(', ')}.`,
    );
  }
}

/** Requests the preview's bundle once, so that no test's timeout includes the first build. */
export default async function buildBundle(config) {
  const { baseURL } = config.projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const response = await fetch(new URL(/<script src="([^"]+)"/.exec(html)[1], baseURL));
  const bundleText = await response.text();
  if (!response.ok) throw new Error(`bundle request returned ${response.status}: ${bundleText}`);
}

/** On the web, maplibre-gl reads the stored package through URLs of this scheme. */
export const MAP_PROTOCOL = "stored-map";

type ResourceReader = (path: string) => Promise<ArrayBuffer | undefined>;

/** The open packages, by folder. */
export const resourceReaders = new Map<string, ResourceReader>();

/** A handler for maplibre-gl's `addProtocol`. A tile that the package lacks is empty. */
export async function loadMapResource(request: { url: string; type?: string }): Promise<{ data: unknown }> {
  const [folder, ...path] = request.url.slice(`${MAP_PROTOCOL}://`.length).split("/");
  const bytes =
    (await resourceReaders.get(folder)?.(decodeURIComponent(path.join("/")))) ?? new ArrayBuffer(0);
  return { data: request.type === "json" ? await new Response(bytes).json() : bytes };
}

import type { FileCache, PdfViewer } from '../../src/core/services/Services';

function openCache(): Promise<Cache> {
  return caches.open('tierline-offers');
}

async function readResponse(name: string): Promise<Response> {
  const response = await (await openCache()).match(`/${name}`);
  if (!response) {
    throw new Error(`File ${name} is not in the cache.`);
  }
  return response;
}

export const browserFileCache: FileCache = {
  async listFiles() {
    const requests = await (await openCache()).keys();
    return Promise.all(
      requests.map(async (request) => {
        const name = new URL(request.url).pathname.slice(1);
        const response = await readResponse(name);
        return {
          name,
          byteCount: (await response.blob()).size,
          modifiedAtMs: Number(response.headers.get('Modified-At')),
        };
      }),
    );
  },

  async readText(name) {
    return (await readResponse(name)).text();
  },

  async writeFile(name, content) {
    await (
      await openCache()
    ).put(`/${name}`, new Response(content, { headers: { 'Modified-At': String(Date.now()) } }));
  },

  async deleteFile(name) {
    await (await openCache()).delete(`/${name}`);
  },
};

export const browserPdfViewer: PdfViewer = {
  kind: 'external',
  async openFile(fileName) {
    const bytes = await (await readResponse(fileName)).arrayBuffer();
    window.open(URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' })));
  },
};

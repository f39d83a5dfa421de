import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readBodyText } from 'node:stream/consumers';

import { buildBundle, buildProgram } from '../builders/catalogBuilders';

const FAULT_HANDLERS = {
  offline: (response) => response.destroy(),
  notFound: (response) => response.writeHead(404).end(),
  serverError: (response) => response.writeHead(500).end(),
  captivePortal: (response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html' })
      .end('<html><body>Buy ship Wi-Fi</body></html>'),
  truncatedBody: (response, body) => response.writeHead(200).end(body?.slice(0, body.length / 2)),
  droppedConnection: (response, body) =>
    response.writeHead(200).write(body?.slice(0, 10) ?? '', () => response.destroy()),
};

/** An HTTP server on loopback that serves `bundles` in the API's shapes. */
export class FakeApiServer {
  url = '';
  program = buildProgram();
  bundles = [buildBundle()];
  /** A key of `FAULT_HANDLERS`; `delayed`, which holds responses until `releaseResponses`; or null. */
  fault = null;
  /** `{ method, path, body, etag }` of each request. */
  requests = [];

  private heldResponders = [];
  private server = createServer((request, response) => void this.handleRequest(request, response));

  async start() {
    await new Promise((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  async stop() {
    this.server.closeAllConnections();
    await new Promise((resolve) => this.server.close(resolve));
  }

  async waitForHeldRequest() {
    await once(this.server, 'requestHeld');
  }

  releaseResponses() {
    this.fault = null;
    this.heldResponders.splice(0).forEach((sendResponse) => sendResponse());
  }

  listRequests(pathPrefix) {
    return this.requests.filter((request) => request.path.startsWith(pathPrefix));
  }

  private async handleRequest(request, response) {
    const requestBody = await readBodyText(request).catch(() => '');
    const requestEtag = request.headers['if-none-match'];
    this.requests.push({
      method: request.method,
      path: request.url,
      body: requestBody,
      etag: requestEtag,
    });

    const body = this.getBody(request.url);
    const sendResponse = () => {
      if (request.url === '/analytics') {
        return response.writeHead(204).end();
      }
      if (body === undefined) {
        return FAULT_HANDLERS.notFound(response);
      }
      const etag = `"${createHash('sha1').update(body).digest('hex')}"`;
      return etag === requestEtag
        ? response.writeHead(304).end()
        : response.writeHead(200, { ETag: etag }).end(body);
    };

    if (this.fault === 'delayed') {
      this.heldResponders.push(sendResponse);
      this.server.emit('requestHeld');
    } else if (this.fault) {
      FAULT_HANDLERS[this.fault](response, body);
    } else {
      sendResponse();
    }
  }

  private getBody(path) {
    const [, route, key] = path.split('/');
    return route === 'files' ? `%PDF-1.6 ${key}` : JSON.stringify(this.getJson(route, key));
  }

  private getJson(route, key) {
    const offers = this.bundles.flatMap((bundle) => bundle.offers);
    const sailings = this.bundles.flatMap((bundle) => bundle.sailings);
    switch (route) {
      case 'program':
        return this.program;
      case 'ships': {
        const ships = new Map(
          sailings.map(({ id, ship, shipClass, maxGuests }) => [
            ship,
            { id: id.slice(0, -11), name: ship, shipClass, maxGuests },
          ]),
        );
        return { ships: [...ships.values()] };
      }
      case 'offer-charts': {
        const charts = this.bundles.flatMap(({ chart }) =>
          chart ? { code: chart.code, month: chart.month, series: chart.series } : [],
        );
        return { charts: charts.sort((first, second) => second.month.localeCompare(first.month)) };
      }
      case 'offer-bundles':
        return this.bundles.find((bundle) => bundle.code === key);
      case 'offers': {
        const offer = offers.find(({ code }) => code === key);
        return offer && { ...offer, rewards: undefined };
      }
      case 'sailings': {
        const sailing = sailings.find(({ id }) => id === key);
        const listingOffers = offers.filter((offer) =>
          offer.rewards.some((reward) => reward.sailingIds.includes(key)),
        );
        return sailing && { ...sailing, offerCodes: listingOffers.map((offer) => offer.code) };
      }
      default:
        return undefined;
    }
  }
}

openapi: 3.0.3
info:
  title: Tierline API
  version: 1.0.0
  description: >-
    The offer catalog of a cruise casino program. The API holds no player data
    and does not depend on the current date. Errors are RFC 9457 problem
    documents. Catalog responses are compressed and carry an ETag.
security: []
paths:
  /offer-charts:
    get:
      operationId: listOfferCharts
      summary: List the published charts, newest first.
      responses:
        '200':
          description: The published charts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferChartList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /offer-charts/{month}:
    get:
      operationId: getOfferChart
      summary: Get one month's chart.
      parameters:
        - name: month
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Month' }
        - name: series
          in: query
          description: Defaults to the program's default series, else the series that the month has.
          schema: { type: string, pattern: '^[A-Za-z]$' }
      responses:
        '200':
          description: The chart.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferChart' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /offers/{code}:
    get:
      operationId: getOffer
      summary: Get the offer for a code.
      parameters:
        - $ref: '#/components/parameters/Code'
      responses:
        '200':
          description: The offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Offer' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /offer-bundles/{code}:
    get:
      operationId: getOfferBundle
      summary: Get a chart with all of its offers, sailings and rewards.
      description: The code is a chart's code, or the code of an offer that has no chart (`Offer.bundleCode`).
      parameters:
        - $ref: '#/components/parameters/Code'
      responses:
        '200':
          description: The bundle.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OfferBundle' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /sailings:
    get:
      operationId: listSailings
      summary: List sailings by sail date, then id. Text filters match whole values and ignore case.
      parameters:
        - { name: region, in: query, schema: { type: string, maxLength: 100 } }
        - {
            name: ship,
            in: query,
            description: The ship's name.,
            schema: { type: string, maxLength: 100 },
          }
        - { name: class, in: query, schema: { type: string, maxLength: 100 } }
        - { name: nights, in: query, schema: { type: integer, minimum: 1, maximum: 365 } }
        - {
            name: month,
            in: query,
            description: The sail month.,
            schema: { $ref: '#/components/schemas/Month' },
          }
        - { name: port, in: query, schema: { type: string, maxLength: 100 } }
        - name: guests
          in: query
          description: Keeps sailings whose `maxGuests` is at least this value.
          schema: { type: integer, minimum: 1, maximum: 20 }
        - name: offer
          in: query
          description: Keeps the sailings of this offer and adds each one's `reward`.
          schema: { type: string, pattern: '^[A-Za-z0-9]{4,10}$' }
        - {
            name: limit,
            in: query,
            schema: { type: integer, minimum: 1, maximum: 500, default: 50 },
          }
        - {
            name: cursor,
            in: query,
            description: The previous page's `nextCursor`.,
            schema: { type: string, maxLength: 200 },
          }
      responses:
        '200':
          description: One page of sailings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SailingPage' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /sailings/{id}:
    get:
      operationId: getSailing
      summary: Get one sailing.
      parameters:
        - name: id
          in: path
          required: true
          schema: { $ref: '#/components/schemas/SailingId' }
      responses:
        '200':
          description: The sailing.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sailing' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /ships:
    get:
      operationId: listShips
      summary: List the catalog's ships by name.
      responses:
        '200':
          description: The ships.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShipList' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /program:
    get:
      operationId: getProgram
      summary: Get the facts about the loyalty program.
      responses:
        '200':
          description: The program.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Program' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /analytics:
    post:
      operationId: recordScreenView
      summary: Count one screen view. The body is at most 4 KB, and only the day and the screen are stored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScreenView' }
      responses:
        '204': { description: The view was counted. }
        default: { $ref: '#/components/responses/Problem' }
  /files/{name}:
    get:
      operationId: getFile
      tags: [site]
      summary: Download the original PDF that a `pdfUrl` names. The content of a URL never changes.
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The PDF.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        '206': { description: The bytes that the `Range` header selects. }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/Problem' }
  /s/{id}:
    get:
      operationId: getSharePage
      tags: [site]
      summary: Get the web page of a shared sailing.
      parameters:
        - {
            name: id,
            in: path,
            required: true,
            description: The sailing's id.,
            schema: { type: string },
          }
      responses:
        '200':
          description: The sailing's page.
          content: { text/html: {} }
        '404':
          description: The page for an unknown or malformed id.
          content: { text/html: {} }
        '503':
          description: The page for an id that cannot be looked up while the database is unavailable.
          content: { text/html: {} }
        default: { $ref: '#/components/responses/Problem' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAssociation
      tags: [site]
      summary: Let the iOS app open `/s/*`. Answers 404 unless `APPLE_APP_IDS` is set.
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema:
                { type: object, required: [applinks], properties: { applinks: { type: object } } }
        default: { $ref: '#/components/responses/Problem' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAndroidAssociation
      tags: [site]
      summary: Let the Android app open this host's links. Answers 404 unless `ANDROID_PACKAGE_NAME` is set.
      responses:
        '200':
          description: The association file.
          content:
            application/json:
              schema: { type: array, items: { type: object } }
        default: { $ref: '#/components/responses/Problem' }
  /healthz:
    get:
      operationId: getLiveness
      tags: [site]
      summary: Report that the server is running and has loaded a catalog.
      responses:
        '200':
          description: The server is running.
          content: { text/plain: {} }
  /readyz:
    get:
      operationId: getReadiness
      tags: [site]
      summary: Report whether the database is reachable. Answers 503 if it is not.
      responses:
        '200':
          description: The catalog is current.
          content: { text/plain: {} }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    Code:
      name: code
      in: path
      required: true
      description: Letter case is ignored.
      schema: { type: string, pattern: '^[A-Za-z0-9]{4,10}$' }
  responses:
    NotModified:
      description: The `If-None-Match` header holds the current ETag.
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Month:
      type: string
      pattern: '^\d{4}-(0[1-9]|1[0-2])$'
      example: 2026-07
    CalendarDate:
      type: string
      pattern: '^\d{4}-\d{2}-\d{2}$'
      example: '2026-07-12'
    SailingId:
      type: string
      description: The ship's slug, a hyphen and the sail date.
      pattern: '^[a-z0-9-]{1,120}$'
      example: ocean-star-2026-07-12
    PdfUrl:
      type: string
      nullable: true
      description: >-
        The original PDF, or null if there is none. Absolute if the server has
        `PUBLIC_URL`, otherwise a path from the server's root. The URL changes
        whenever the file's content changes.
    Problem:
      type: object
      required: [type, title, status, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        detail: { type: string }
    OfferChartSummary:
      type: object
      required: [code, month, series]
      properties:
        code: { type: string, example: 2607C }
        month: { $ref: '#/components/schemas/Month' }
        series: { type: string, example: C }
    OfferChartList:
      type: object
      required: [charts]
      properties:
        charts: { type: array, items: { $ref: '#/components/schemas/OfferChartSummary' } }
    Tier:
      type: object
      required: [code, name, rank, minPoints, cabinTypes, offerCode, sailingCount]
      properties:
        code: { type: string, example: 02A }
        name: { type: string, example: Tier 02A }
        rank:
          {
            type: integer,
            description: 1 is the lowest threshold; a higher tier has a greater rank.,
          }
        minPoints: { type: integer }
        cabinTypes: { type: array, items: { type: string }, description: Best first. }
        offerCode: { type: string, example: 2607C02A }
        sailingCount:
          { type: integer, nullable: true, description: Null until the tier's list is imported. }
    OfferChart:
      type: object
      required: [code, month, series, tiers, pdfUrl]
      properties:
        code: { type: string }
        month: { $ref: '#/components/schemas/Month' }
        series: { type: string }
        tiers:
          {
            type: array,
            items: { $ref: '#/components/schemas/Tier' },
            description: From the top tier down.,
          }
        pdfUrl: { $ref: '#/components/schemas/PdfUrl' }
    Offer:
      type: object
      required:
        [
          code,
          month,
          series,
          tierCode,
          minPoints,
          cabinTypes,
          sailingCount,
          pdfUrl,
          bundleCode,
          isPartial,
        ]
      properties:
        code: { type: string }
        month: { type: string, nullable: true }
        series: { type: string, nullable: true }
        tierCode: { type: string, nullable: true }
        minPoints: { type: integer, nullable: true }
        cabinTypes: { type: array, items: { type: string } }
        sailingCount:
          { type: integer, nullable: true, description: Null until the offer's list is imported. }
        pdfUrl: { $ref: '#/components/schemas/PdfUrl' }
        bundleCode:
          {
            type: string,
            description: "The code of the offer's chart if that is published, otherwise its own.",
          }
        isPartial:
          {
            type: boolean,
            description: True if the list came from a spreadsheet and may lack sailings.,
          }
    Reward:
      type: object
      description: The terms of one offer on one sailing.
      required:
        [
          cabinType,
          isGuaranteeCabin,
          coveredGuestCount,
          freePlayUsd,
          onboardCreditUsd,
          offerTypeText,
        ]
      properties:
        cabinType:
          type: string
          description: "`Interior`, `Ocean View`, `Balcony`, `Junior Suite`, `Grand Suite`, or the source's own text."
        isGuaranteeCabin: { type: boolean }
        coveredGuestCount: { type: integer, description: 0 for money off. }
        freePlayUsd: { type: integer }
        onboardCreditUsd: { type: integer }
        offerTypeText: { type: string }
    SailingDetails:
      type: object
      required: [id, ship, shipClass, region, departurePort, sailDate, nights, maxGuests, itinerary]
      # x-order makes the values that repeat together adjacent, which shrinks a compressed bundle.
      properties:
        id: { $ref: '#/components/schemas/SailingId' }
        ship: { type: string, x-order: 1 }
        shipClass: { type: string, description: '`Other` if the ship is unknown.', x-order: 2 }
        region: { type: string, x-order: 5 }
        departurePort: { type: string, x-order: 4 }
        sailDate: { $ref: '#/components/schemas/CalendarDate' }
        nights: { type: integer, x-order: 7 }
        maxGuests: { type: integer, x-order: 3 }
        itinerary:
          {
            type: string,
            description: Without the number of nights.,
            example: Western Caribbean,
            x-order: 6,
          }
    Sailing:
      allOf:
        - $ref: '#/components/schemas/SailingDetails'
        - type: object
          required: [offerCodes]
          properties:
            offerCodes: { type: array, items: { type: string } }
            reward: { $ref: '#/components/schemas/Reward' }
    SailingPage:
      type: object
      required: [sailings, totalCount, nextCursor]
      properties:
        sailings: { type: array, items: { $ref: '#/components/schemas/Sailing' } }
        totalCount: { type: integer }
        nextCursor: { type: string, nullable: true }
    BundleReward:
      allOf:
        - $ref: '#/components/schemas/Reward'
        - type: object
          required: [sailingIds]
          properties:
            sailingIds: { type: array, items: { type: string } }
    BundleOffer:
      allOf:
        - $ref: '#/components/schemas/Offer'
        - type: object
          required: [rewards]
          properties:
            rewards:
              type: array
              description: The offer's distinct rewards. A sailing appears under at most one.
              items: { $ref: '#/components/schemas/BundleReward' }
    OfferBundle:
      type: object
      required: [code, chart, offers, sailings]
      properties:
        code: { type: string }
        chart:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/OfferChart' }]
        offers:
          type: array
          description: One offer for each tier from the top down, whether or not its list is imported.
          items: { $ref: '#/components/schemas/BundleOffer' }
        sailings:
          type: array
          description: By sail date, then id.
          items: { $ref: '#/components/schemas/SailingDetails' }
    Ship:
      type: object
      required: [id, name, shipClass, maxGuests]
      properties:
        id: { type: string, description: The ship's slug., example: ocean-star }
        name: { type: string }
        shipClass: { type: string }
        maxGuests: { type: integer }
    ShipList:
      type: object
      required: [ships]
      properties:
        ships: { type: array, items: { $ref: '#/components/schemas/Ship' } }
    Series:
      type: object
      required: [code, name, minNights, maxNights, isRegional]
      properties:
        code: { type: string, example: C }
        name: { type: string, example: Cruises of 6+ nights }
        minNights: { type: integer, nullable: true }
        maxNights: { type: integer, nullable: true }
        isRegional:
          { type: boolean, description: A regional series is never chosen by a cruise's length. }
    ReservationsNumber:
      type: object
      required: [region, countryCodes, phone, hours]
      properties:
        region: { type: string, example: US & Canada }
        countryCodes: { type: array, items: { type: string }, description: ISO 3166-1 alpha-2. }
        phone: { type: string, description: As it is dialed from those countries. }
        hours: { type: string }
    StatusLevel:
      type: object
      required: [name, minPoints]
      properties:
        name: { type: string }
        minPoints: { type: integer }
    Program:
      type: object
      required:
        - defaultSeries
        - series
        - reservationsNumbers
        - bookingWindowDays
        - checkInLeadDays
        - slotsWagerPerPointUsd
        - videoPokerWagerPerPointUsd
        - statusYearStartMonth
        - statusLevels
      properties:
        defaultSeries: { type: string }
        series: { type: array, items: { $ref: '#/components/schemas/Series' } }
        reservationsNumbers:
          type: array
          description: The first entry is the default.
          items: { $ref: '#/components/schemas/ReservationsNumber' }
        bookingWindowDays: { type: integer }
        checkInLeadDays: { type: integer }
        slotsWagerPerPointUsd: { type: integer }
        videoPokerWagerPerPointUsd: { type: integer }
        statusYearStartMonth:
          {
            type: integer,
            minimum: 1,
            maximum: 12,
            description: The program year starts on this month's first day.,
          }
        statusLevels:
          type: array
          description: Lowest first; the first level has 0 points.
          items: { $ref: '#/components/schemas/StatusLevel' }
    ScreenName:
      type: string
      enum:
        - Cruises
        - Find
        - Saved
        - Checklist
        - Settings
        - CruiseForm
        - CruiseDetail
        - LogNight
        - TierChart
        - TierComparison
        - AnnualStatus
        - ScanQr
        - Certificates
        - CertificateDetail
        - CertificateForm
        - BrowseSailings
        - SailingDetail
        - SharedSailing
        - OfferPdf
        - StoredOffers
        - Privacy
    ScreenView:
      type: object
      additionalProperties: false
      required: [screen, sessionId]
      properties:
        screen: { $ref: '#/components/schemas/ScreenName' }
        sessionId:
          type: string
          pattern: '^[A-Za-z0-9-]{8,64}$'
          description: A random value that lasts one launch of the app.

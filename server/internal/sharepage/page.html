<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>{{.PreviewTitle}} · Tierline</title>
    <meta name="description" content="{{.Description}}" />
    <meta property="og:site_name" content="Tierline" />
    <meta property="og:type" content="website" />
    <meta property="og:title" content="{{.PreviewTitle}}" />
    <meta property="og:description" content="{{.Description}}" />
    {{- with .Sailing}}
    <meta property="og:url" content="{{$.BaseURL}}/s/{{.ID}}" />
    {{- end}}
    <meta property="og:image" content="{{.BaseURL}}/assets/{{.Scene}}.jpg" />
    <meta property="og:image:width" content="1200" />
    <meta property="og:image:height" content="630" />
    <meta property="og:image:alt" content="An illustrated seascape with a cruise ship" />
    <meta name="twitter:card" content="summary_large_image" />
    <link rel="icon" href="/assets/icon.svg" />
    <style>
      {{template "page.css"}}
    </style>
  </head>
  <body>
    <main>
      <header>
        <div class="scene" aria-hidden="true">{{.Scene.ReadSVG}}</div>
        <p class="brand"><img src="/assets/icon.svg" alt="" width="28" height="28" />Tierline</p>
      </header>
      <div class="sheet">
        {{- with .Sailing}}
        <p class="eyebrow">Shared with you</p>
        <h1>{{$.Title}}</h1>
        <p class="subtitle">{{.Ship}} · {{.DeparturePort}} <span>{{.DateRange}}</span></p>

        <ul class="card figures">
          <li><strong>{{.Nights}}</strong> {{.NightsLabel}}</li>
          <li><strong>{{.MaxGuests}}</strong> guests max</li>
          <li><strong>{{len .OfferCodes}}</strong> {{if eq (len .OfferCodes) 1}}offer{{else}}offers{{end}}</li>
        </ul>

        <a class="button primary" href="tierline://s/{{.ID}}">Open in Tierline</a>
        <p class="hint">See which tier books which cabin, and save this sailing.</p>

        <h2>Sailing details</h2>
        <ul class="card rows">
          <li>
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="4" y="5.5" width="16" height="14.5" rx="3" />
              <path d="M4 10.5h16M8.5 3.5v4M15.5 3.5v4" />
            </svg>
            <p><strong>Sails {{.SailDay}}</strong> Arrives {{.ArrivalDay}}</p>
          </li>
          <li>
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M6 17l-2-5.5 8-2.5 8 2.5-2 5.5M7 10.5V6h10v4.5M12 3v3M3 20q2.25-2 4.5 0t4.5 0 4.5 0 4.5 0" />
            </svg>
            <p><strong>{{.Ship}}</strong> {{if eq .ShipClass "Other"}}Cruise ship{{else}}{{.ShipClass}} class{{end}}</p>
          </li>
          <li>
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M12 21s-7-6.2-7-11a7 7 0 0 1 14 0c0 4.8-7 11-7 11z" />
              <circle cx="12" cy="10" r="2.5" />
            </svg>
            <p><strong>From {{.DeparturePort}}</strong> {{if eq .Region "Other"}}Departure port{{else}}{{.Region}}{{end}}</p>
          </li>
        </ul>
        {{- else}}
        <h1>{{.Title}}</h1>
        <p class="message">{{.Description}}</p>
        <a class="button primary" href="tierline://">Open Tierline</a>
        {{- end}}

        <section class="card about">
          <h2>New to Tierline?</h2>
          <p>It’s a free app that tracks your cruise casino points and shows the sailings they earn. No account needed.</p>
          {{- if or .AppStoreURL .PlayStoreURL}}
          <div class="stores">
            {{- with .AppStoreURL}}<a class="button" href="{{.}}">App Store</a>{{end}}
            {{- with .PlayStoreURL}}<a class="button" href="{{.}}">Google Play</a>{{end}}
          </div>
          {{- end}}
        </section>

        <footer>Tierline is not affiliated with or endorsed by any cruise line. Confirm offers with the casino program before you book.</footer>
      </div>
    </main>
  </body>
</html>

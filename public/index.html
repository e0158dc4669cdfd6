<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
        <meta name="color-scheme" content="light dark" />
        <meta name="referrer" content="no-referrer" />
        <title>Guide Creator</title>
        <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            body {
                overflow: hidden;
                background: light-dark(#fff, #000);
                -webkit-touch-callout: none;
            }
            #root {
                display: flex;
            }
            input:focus-visible,
            textarea:focus-visible {
                outline: none;
            }
            .notice {
                margin: auto;
                max-width: 26rem;
                padding: 1.5rem;
                font:
                    1rem/1.5 system-ui,
                    sans-serif;
                text-align: center;
            }
            .notice h1 {
                font-size: 1.375rem;
                line-height: 1.3;
            }
        </style>
    </head>
    <body>
        <noscript>Guide Creator needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>

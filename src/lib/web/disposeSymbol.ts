// Skia names its methods after this symbol as it loads. Where a browser lacks it, mediabunny would
// define it later, and every `dispose()` of Skia's would then throw.
(Symbol as { dispose?: symbol }).dispose ??= Symbol('Symbol.dispose');

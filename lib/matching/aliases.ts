/** One product that inventories and records call by different names. */
export type ProductAlias = {
  /** A name counts only beside one of these vendors, or beside none. */
  vendors: string[];
  /** Compared as all names are: without case, punctuation, versions or a leading vendor. */
  names: string[];
  scheme?: 'java';
  /** Its records list only the newest flawed release of each line, and earlier ones are flawed too. */
  listsNewest?: true;
  /** Its CNA has written "before 13.6" for a fix in 13.6.5. */
  dropsPatch?: true;
};

export type Aliases = { products: ProductAlias[]; vendors: string[][] };

/** Only for what the general rules in names.ts and identity.ts cannot see. */
export const ALIASES: Aliases = {
  products: [
    {
      vendors: ['oracle', 'sun', 'openjdk'],
      names: [
        'java',
        'java se',
        'jdk',
        'jre',
        'openjdk',
        'java openjdk',
        'java se jdk and jre',
        'java se development kit',
        'java runtime environment',
        'java se runtime environment',
      ],
      scheme: 'java',
      listsNewest: true,
    },
    {
      vendors: ['nodejs', 'node', 'joyent', 'openjs'],
      names: ['node.js', 'node'],
      listsNewest: true,
    },
    { vendors: ['python'], names: ['python', 'cpython', 'python3'] },
    {
      vendors: ['zoom'],
      names: [
        'zoom',
        'zoom.us',
        'zoom workplace',
        'zoom workplace desktop',
        'zoom meetings',
        'zoom client for meetings',
      ],
    },
    { vendors: ['fortinet'], names: ['forticlient', 'forticlient vpn'] },
    {
      vendors: ['cisco'],
      names: ['secure client', 'secure client anyconnect vpn', 'anyconnect secure mobility client'],
    },
    { vendors: ['adobe'], names: ['flash player', 'flash player desktop runtime'] },
    {
      vendors: ['adobe'],
      names: [
        'acrobat reader',
        'acrobat reader dc',
        'reader',
        'reader x',
        'reader xi',
        'acrobat and reader',
        'acrobat',
        'acrobat dc',
      ],
    },
    { vendors: ['apple'], names: ['macos', 'mac os x', 'os x'], dropsPatch: true },
    { vendors: ['apple'], names: ['safari'], dropsPatch: true },
    {
      vendors: ['apple'],
      names: ['ios', 'ipados', 'iphone os', 'ios and ipados'],
      dropsPatch: true,
    },
    { vendors: ['google'], names: ['chrome', 'chromium v8', 'chrome v8'] },
    { vendors: ['microsoft'], names: ['edge', 'edge chromium'] },
    {
      vendors: ['microsoft'],
      names: ['365 apps', '365 apps for enterprise', '365 apps for business'],
    },
    { vendors: ['microsoft'], names: ['.net', '.net runtime', 'windows desktop runtime'] },
    { vendors: ['microsoft'], names: ['visual studio code', 'vscode'] },
    { vendors: ['oracle', 'sun'], names: ['virtualbox', 'vm virtualbox'] },
    { vendors: ['teamviewer'], names: ['teamviewer', 'remote full client', 'full client'] },
    { vendors: ['teamviewer'], names: ['host', 'remote host'] },
    { vendors: ['apache'], names: ['http server', 'httpd', 'apache2'] },
    { vendors: ['foxit', 'foxitsoftware'], names: ['pdf reader', 'reader'] },
    { vendors: ['foxit', 'foxitsoftware'], names: ['pdf editor', 'phantompdf'] },
    { vendors: ['videolan'], names: ['vlc', 'vlc media player'] },
    { vendors: ['connectwise', 'screenconnect'], names: ['screenconnect', 'connectwise control'] },
    { vendors: ['iterm2', 'nachman'], names: ['iterm', 'iterm2'] },
    { vendors: ['haxx', 'curl'], names: ['curl', 'libcurl'] },
  ],
  vendors: [
    ['vmware', 'broadcom', 'omnissa'],
    ['symantec', 'broadcom'],
    ['oracle', 'sun', 'mysql'],
    ['ivanti', 'pulse', 'pulsesecure', 'mobileiron'],
    ['progress', 'ipswitch', 'telerik'],
    ['citrix', 'netscaler'],
    ['mcafee', 'trellix'],
    ['f5', 'nginx'],
    ['slack', 'salesforce'],
    ['facebook', 'meta', 'whatsapp'],
  ],
};

import type { ProductAlias } from '../aliases';

/** Server products, most of them often on KEV. */
export const SERVERS: ProductAlias[] = [
  { vendors: ['apache'], names: ['http server', 'httpd', 'apache2'] },
  { vendors: ['connectwise', 'screenconnect'], names: ['screenconnect', 'connectwise control'] },
  { vendors: ['atlassian'], names: ['confluence', 'confluence server', 'confluence data center'] },
  {
    vendors: ['atlassian'],
    names: [
      'jira',
      'jira server',
      'jira data center',
      'jira software',
      'jira software server',
      'jira software data center',
      'jira core',
    ],
  },
  {
    vendors: ['veeam'],
    names: ['backup and replication', 'backup and replication server', 'backup and recovery'],
  },
  {
    vendors: ['fortinet'],
    names: [
      'forticlient ems',
      'forticlient endpoint management server',
      'forticlient enterprise management server',
    ],
  },
  { vendors: ['ivanti'], names: ['endpoint manager', 'ivanti epm'] },
  { vendors: ['papercut'], names: ['papercut ng', 'papercut mf'] },
  {
    vendors: ['solarwinds'],
    names: ['serv-u', 'serv-u file server', 'serv-u ftp server', 'serv-u mft server'],
  },
  { vendors: ['solarwinds'], names: ['orion platform', 'solarwinds orion', 'solarwinds platform'] },
  { vendors: ['sysaid'], names: ['sysaid', 'sysaid server'] },
  { vendors: ['mdaemon'], names: ['mdaemon', 'mdaemon server', 'email server'] },
  { vendors: ['oracle', 'mysql'], names: ['mysql', 'mysql server', 'mysql community server'] },
  { vendors: ['mongodb'], names: ['mongodb', 'mongodb server'] },
  {
    vendors: ['zimbra'],
    names: ['zimbra collaboration suite', 'zimbra collaboration', 'zcs'],
    packages: ['deb/zimbra-core', 'rpm/zimbra-core'],
  },
  { vendors: ['roundcube'], names: ['roundcube webmail', 'roundcubemail', 'roundcube'] },
  { vendors: ['saltstack', 'vmware'], names: ['salt', 'salt minion', 'salt master'] },
  { vendors: ['vmware'], names: ['vmware tools', 'open-vm-tools'] },
];

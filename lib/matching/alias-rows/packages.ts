import type { ProductAlias } from '../aliases';

/** Projects whose packages go by other names, or by a name that a namesake could have. */
export const PACKAGES: ProductAlias[] = [
  { vendors: ['haxx', 'curl'], names: ['curl', 'libcurl'] },
  {
    vendors: ['linux'],
    names: ['linux kernel', 'linux'],
    packages: ['deb/linux-image', 'rpm/kernel', 'rpm/kernel-default', 'rpm/kernel-uek'],
  },
  { vendors: ['gnu'], names: ['glibc', 'gnu c library'], packages: ['deb/libc'] },
  { vendors: ['openssl'], names: ['openssl'], packages: ['deb/libssl', 'apk/libssl'] },
  {
    vendors: ['polkit', 'freedesktop', 'redhat'],
    names: ['polkit'],
    packages: ['deb/policykit', 'deb/pkexec'],
  },
  {
    vendors: ['apache'],
    names: ['tomcat'],
    packages: [
      'maven/org.apache.tomcat:tomcat-catalina',
      'maven/org.apache.tomcat.embed:tomcat-embed-core',
    ],
  },
  { vendors: ['apache'], names: ['struts'], packages: ['maven/org.apache.struts:struts2-core'] },
  {
    vendors: ['apache'],
    names: ['activemq'],
    packages: ['maven/org.apache.activemq:activemq-broker'],
  },
  { vendors: ['apache'], names: ['airflow'], packages: ['pypi/apache-airflow'] },
  {
    vendors: ['jenkins'],
    names: ['jenkins'],
    packages: ['maven/org.jenkins-ci.main:jenkins-core'],
  },
  { vendors: ['rubyonrails', 'rails'], names: ['rails', 'ruby on rails'], packages: ['gem/rails'] },
  { vendors: ['djangoproject', 'django'], names: ['django'], packages: ['pypi/django'] },
  { vendors: ['vercel', 'zeit'], names: ['next.js'], packages: ['npm/next'] },
  { vendors: ['jquery'], names: ['jquery'], packages: ['npm/jquery'] },
  { vendors: ['phpmailer'], names: ['phpmailer'], packages: ['composer/phpmailer/phpmailer'] },
];

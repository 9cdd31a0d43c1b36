services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to app:8480
    ports: ['80:80', '443:443']
    volumes: ['certificates:/data']
    restart: unless-stopped
  app:
    build: .
    environment:
      PUBLIC_URL: https://${DOMAIN:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:-}
      DATABASE_URL: postgres://sprachweg:${DB_PASSWORD:?}@database/sprachweg
      # Only the proxy can reach this service, from a private address.
      TRUSTED_PROXIES: uniquelocal
    volumes: ['media:/data', 'deletions:/deletions']
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped
  database:
    # The same major version as the image's pg_dump.
    image: postgres:15
    environment:
      POSTGRES_USER: sprachweg
      POSTGRES_PASSWORD: ${DB_PASSWORD:?}
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U sprachweg
      interval: 5s
    volumes: ['database:/var/lib/postgresql/data']
    restart: unless-stopped

volumes:
  certificates:
  media:
  deletions:
  database:

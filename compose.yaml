# Untried. Reads its settings, and POSTGRES_PASSWORD, from .env.
x-shopbell: &shopbell
  build: .
  env_file: .env
  environment:
    DATABASE_URL: postgres://postgres:${POSTGRES_PASSWORD:?}@database/postgres
  depends_on:
    database: { condition: service_healthy }
  stop_grace_period: 30s
  restart: unless-stopped

services:
  api:
    <<: *shopbell
    command: serve --no-worker
    ports: ['127.0.0.1:3000:3000']
  worker:
    <<: *shopbell
    command: worker
  database:
    image: postgres:17
    environment:
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    healthcheck: { test: pg_isready -h 127.0.0.1 -U postgres, interval: 5s }
    volumes: ['database:/var/lib/postgresql/data']
    restart: unless-stopped

volumes:
  database:

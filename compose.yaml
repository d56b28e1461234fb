# One host: PostgreSQL, the backend and nginx. Settings come from .env; see docs/operations.md.
name: sameroll

services:
  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: sameroll
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test:
        ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'sameroll']
      interval: 5s

  backend:
    build:
      context: .
      dockerfile: backend/Dockerfile
    restart: unless-stopped
    init: true
    stop_grace_period: 30s
    environment:
      DATABASE_URL: postgres://sameroll:${POSTGRES_PASSWORD}@database/sameroll
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      AUTH_SECRET: ${AUTH_SECRET:?}
      SMS_GATEWAY_URL: ${SMS_GATEWAY_URL:-}
      MINIMUM_AGE: ${MINIMUM_AGE:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
      TRUST_PROXY: 'true'
    volumes:
      - media:/var/lib/sameroll/media
    depends_on:
      database:
        condition: service_healthy

  proxy:
    image: nginx:stable
    restart: unless-stopped
    ports:
      - '443:443'
    volumes:
      - ./infrastructure/nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIRECTORY:?}:/etc/nginx/tls:ro
    depends_on:
      backend:
        condition: service_healthy
        restart: true

volumes:
  database:
  media:

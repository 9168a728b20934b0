name: forecount

services:
  api:
    build:
      context: ../..
      dockerfile: apps/api/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://forecount:${POSTGRES_PASSWORD:?set it in .env}@database:5432/forecount
      PORT: 3000
    ports:
      # Loopback only: a reverse proxy on the host provides HTTPS.
      - 127.0.0.1:${PORT:-3000}:3000
    depends_on:
      database:
        condition: service_healthy
    restart: unless-stopped
    stop_grace_period: 30s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: forecount
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in .env}
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username forecount
      interval: 5s
      retries: 12
    volumes:
      - database:/var/lib/postgresql/data
    restart: unless-stopped

volumes:
  database:

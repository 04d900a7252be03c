# One host. docs/operations.md has the steps; the values come from deploy/.env.
name: mitaine

x-service: &service
  restart: unless-stopped
  logging:
    driver: local
  # Each watch holds a socket, and two at the proxy.
  ulimits:
    nofile: 131072

services:
  proxy:
    <<: *service
    image: caddy:2
    # On the host's network it sees each client's true address, which rate limits count by.
    network_mode: host
    environment:
      DOMAIN: ${DOMAIN:?}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  # Two, so that one serves while the other is upgraded.
  server-a: &server
    <<: *service
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    ports: ['127.0.0.1:3001:3000', '127.0.0.1:9401:9400']
    networks: [default, data]
    init: true
    read_only: true
    tmpfs: [/tmp, /home/node]
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    stop_grace_period: 40s
    depends_on:
      postgres:
        condition: service_healthy
    environment:
      DATABASE_URL: postgres://mitaine:${POSTGRES_PASSWORD:?}@postgres/mitaine
      PUBLIC_URL: https://${DOMAIN:?}
      JWT_SECRET: ${JWT_SECRET:?}
      DATA_KEYS: ${DATA_KEYS:?}
      SMTP_URL: ${SMTP_URL:?}
      MAIL_FROM: ${MAIL_FROM:?}
      PUSH_RELAY_URL: http://gorush:8088
      TURN_URLS: turn:${DOMAIN:?}:3478,turn:${DOMAIN:?}:3478?transport=tcp
      TURN_SECRET: ${TURN_SECRET:?}
      SUPPORT_EMAIL: ${SUPPORT_EMAIL:?}
      SUPPORT_PHONE: ${SUPPORT_PHONE:?}
      PRIVACY_OFFICER_EMAIL: ${PRIVACY_OFFICER_EMAIL:?}
      IOS_BUNDLE_ID: ${IOS_BUNDLE_ID:-ca.mitaine.app}
      LOG_LEVEL: ${LOG_LEVEL:-info}
      TRUST_PROXY: 1
      METRICS_HOST: 0.0.0.0
      METRICS_PORT: 9400

  server-b:
    <<: *server
    ports: ['127.0.0.1:3002:3000', '127.0.0.1:9402:9400']

  postgres:
    <<: *service
    image: postgres:17
    networks: [data]
    shm_size: 1gb
    # The last two keep rows and statements, and so positions, out of its log.
    command: >-
      -c shared_buffers=2GB -c max_wal_size=8GB -c random_page_cost=1.1
      -c log_error_verbosity=terse -c log_min_error_statement=panic
    environment:
      POSTGRES_USER: mitaine
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
      POSTGRES_INITDB_ARGS: --data-checksums
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, mitaine]
      interval: 5s

  gorush:
    <<: *service
    image: appleboy/gorush:1.23.0
    cap_drop: [ALL]
    environment:
      # Without it, gorush reports no failed push.
      GORUSH_CORE_SYNC: 'true'
      # Each worker waits on Apple or Google, and an SOS must find one free.
      GORUSH_CORE_WORKER_NUM: 1000
      GORUSH_IOS_MAX_CONCURRENT_PUSHES: 1000
      GORUSH_LOG_HIDE_MESSAGES: 'true'
      GORUSH_LOG_ACCESS_LEVEL: error
      GORUSH_ANDROID_CREDENTIAL: ${FCM_SERVICE_ACCOUNT_JSON:?}
      GORUSH_IOS_ENABLED: 'true'
      GORUSH_IOS_PRODUCTION: ${APNS_PRODUCTION:-true}
      GORUSH_IOS_KEY_TYPE: p8
      GORUSH_IOS_KEY_BASE64: ${APNS_KEY_BASE64:?}
      GORUSH_IOS_KEY_ID: ${APNS_KEY_ID:?}
      GORUSH_IOS_TEAM_ID: ${APNS_TEAM_ID:?}

  coturn:
    <<: *service
    image: coturn/coturn:4
    # Docker forwards a range of ports poorly.
    network_mode: host
    # The image's own entry point passes its arguments through a shell.
    entrypoint: [turnserver, -c, /etc/coturn/turnserver.conf]
    command:
      - --realm=${DOMAIN:?}
      - --static-auth-secret=${TURN_SECRET:?}
      - --listening-ip=${PUBLIC_IP:?}
      - --relay-ip=${PUBLIC_IP:?}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

networks:
  data:
    internal: true

volumes:
  certificates:
  database:

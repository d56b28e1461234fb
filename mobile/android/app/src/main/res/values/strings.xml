<resources>
    <string name="app_name">Sameroll</string>
    <string name="health_rationale_title">How Sameroll uses your workouts</string>
    <string name="health_rationale_message">Sameroll reads your runs, rides and hikes, with their distance and route, to show them on a map and as a flyover. It never changes your health data.\n\nWorkouts stay on this phone until you share one. A shared workout goes only to the friends you choose, without the area around its start and finish. Deleting the post or your account removes it.\n\nYour health data is never sold or used for advertising.</string>
</resources>

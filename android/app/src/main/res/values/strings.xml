<resources>
    <string name="app_name">Pain Exercise Therapy</string>
</resources>
